import type { ProductKind } from '../../script/types';
import { type ActionName, RITUAL_ACTIONS, type RitualActions } from '../figure';
import type { PlaceName } from '../sets';
import type { AdInput } from './direction';

/** What the buyer does with a kind of product, and the room for it if it has one. */
interface Habit {
	action: ActionName;
	room?: PlaceName;
}

export interface Story extends RitualActions {
	habit: Habit;
}

/** TikTok bars made-up pictures of beauty and health products in use, so those show only the moment around it. */
const HABITS: Partial<Record<ProductKind, Habit>> = {
	skincare: { action: 'mirror', room: 'bathroom' },
	hair: { action: 'mirror', room: 'bathroom' },
	makeup: { action: 'mirror', room: 'bedroom' },
	fragrance: { action: 'mirror', room: 'bedroom' },
	jewellery: { action: 'mirror', room: 'bedroom' },
	supplements: { action: 'laceUp' },
	drinks: { action: 'drink' },
	alcohol: { action: 'raiseGlass' },
	food: { action: 'snack' },
	kitchen: { action: 'cook', room: 'kitchen' },
	clothes: { action: 'holdUp' },
	shoes: { action: 'laceUp' },
};
const BREAKFAST: Habit = { action: 'breakfast', room: 'kitchen' };
const SERVED_HOT = /\b(coffee|espresso|latte|tea|chai|matcha|cocoa)\b/i;

function habitOf({ brief, script }: AdInput): Habit | undefined {
	if (script.kind === 'drinks' && SERVED_HOT.test(brief.productName)) {
		return { action: 'mug' };
	}
	return script.kind === 'food' && script.buyer.ritual === 'slowMorning' ? BREAKFAST : HABITS[script.kind];
}

/** The actions of the ad's ritual, with the product's own habit worked in. */
export function storyOf(input: AdInput): Story {
	const { ritual } = input.script.buyer;
	const actions = RITUAL_ACTIONS[ritual];
	const habit = habitOf(input);
	if (!habit) {
		return { ...actions, habit: { action: actions.turn } };
	}
	const [first, ...rest] = actions.becomes;
	// A slow morning is whatever the product makes of it.
	const leads = ritual === 'slowMorning' && habit.room;
	const becomes: Story['becomes'] = leads ? [habit.action, first, ...rest] : [first, habit.action, ...rest];
	return { today: actions.today, turn: habit.action, becomes, habit };
}
