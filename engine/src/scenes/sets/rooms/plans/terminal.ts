import { type Kit, spaced } from '../kit';
import { stripLights, twinkle } from '../pieces/lamps';
import { CHARCOAL, CONCRETE, STEEL } from '../pieces/materials';
import { glaze } from '../pieces/windows';
import { courses, glowing, patterned } from '../surfaces';

function airliner(kit: Kit): void {
	const { key, pale } = kit.mood;
	const [skin, livery] = [glowing(pale ? '#8c9cb0' : '#f0f2f4', key * 0.6), { ...kit.home.accent, glow: key }];
	kit.rod(skin, [-0.9, 0, 0], [0.9, 0, 0], 0.14);
	kit.ball(skin, [0.9, 0, 0], [0.36, 0.14, 0.14]);
	kit.ball(skin, [-0.9, 0.02, 0], [0.5, 0.12, 0.12]);
	kit.leaf(livery, [-0.9, -0.02, 0], [-1.36, 0.62, 0], 0.3);
	kit.leaf(livery, [0.4, -0.02, 0.16], [-0.45, -0.2, 0.2], 0.16);
	kit.rod(livery, [0.15, -0.2, 0.22], [0.42, -0.2, 0.22], 0.07);
	spaced(-0.7, 0.9, 14).forEach(x => kit.ball(CHARCOAL, [x, 0.04, 0.13], 0.022));
}

export function suitcase(kit: Kit): void {
	kit.box({ ...kit.home.accent, gloss: 0.5 }, [0, 0.03, -0.1], [0.3, 0.42, 0.2]);
}

export function terminal(kit: Kit): void {
	const { shell, home } = kit;
	shell.height = 4;
	shell.surfaces.left = shell.surfaces.back = CONCRETE;
	shell.surfaces.floor = patterned('#b8b0a4', '#8c8880', courses(0.8, 0.8, 0, 0.25), 0.95);
	glaze(
		kit,
		{
			side: 'back',
			middle: 0.8,
			width: 4.7,
			bottom: 0.12,
			top: 2.85,
			arched: false,
			columns: 5,
			rows: 2,
			bar: 0.022,
			frame: STEEL,
			beyond: 'airfield',
		},
		'bare',
	);
	kit.at([1.15, 1.5, 0.02], airliner, { scale: 0.7 });
	for (const x of [-1.4, -0.9, 1.3, 1.8, 2.3]) {
		kit.box(home.accent, [x, 0.4, 0.5], [0.45, 0.06, 0.45]);
		kit.box(home.accent, [x, 0.48, 0.48], [0.45, 0.38, 0.05]);
		kit.box(STEEL, [x, 0, 0.65], [0.05, 0.4, 0.05]);
	}
	kit.box(CHARCOAL, [-0.95, 1.7, 0.8], [0.85, 0.55, 0.06]);
	kit.box(
		{ ...patterned('#242830', '#ffd040', courses(0.3, 0.09, 0, 0, 0.03)), glow: 1.2 },
		[-0.95, 1.75, 0.81],
		[0.75, 0.45, 0.06],
	);
	kit.box(glowing('#ffcc30', 1.1), [1.45, 2.05, 0.8], [0.8, 0.22, 0.06]);
	[-1.25, -0.65, 1.15, 1.75].forEach(x => kit.drum(STEEL, [x, 2.2, 0.83], 0.008, 1.8));
	spaced(-3, 3, 16).forEach(x => twinkle(kit, [x, kit.random.between(0.5, 0.9), -2.5], 0.6));
	stripLights(kit);
}
