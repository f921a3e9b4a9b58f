import { AD_SECONDS, type BeatRange } from '@adstudio/contract';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { fonts, palette, tones } from '../theme';
import { isWithin } from './adWords';

const HEIGHT = 56;
const BAR = { top: 26, height: 26, gap: 2 };
const LABEL = { fontFamily: fonts.medium, fontSize: 11, textAnchor: 'middle' } as const;

/** The seven beats to scale, with a marker at each click trigger and, while the ad plays, a playhead. */
export function BeatTimeline({
	beats,
	triggers,
	playedSec = null,
}: {
	beats: BeatRange[];
	triggers: number[];
	playedSec?: number | null;
}) {
	const [width, setWidth] = useState(0);
	const scale = width / AD_SECONDS;
	const label = `${beats.length} beats over ${AD_SECONDS} seconds, with click triggers at ${triggers.map(Math.round).join(', ')} seconds`;
	return (
		<View
			accessible
			role="img"
			aria-label={label}
			style={{ height: HEIGHT }}
			onLayout={event => setWidth(event.nativeEvent.layout.width)}
		>
			{width > 0 && (
				<Svg width={width} height={HEIGHT}>
					{beats.map(beat => {
						const isPlaying = playedSec !== null && isWithin(playedSec, beat);
						const x = beat.startSec * scale + BAR.gap / 2;
						const length = (beat.endSec - beat.startSec) * scale - BAR.gap;
						return (
							<G key={beat.index}>
								<Rect
									x={x}
									y={BAR.top}
									width={length}
									height={BAR.height}
									rx={4}
									fill={tones.accent}
									fillOpacity={isPlaying ? 1 : 0.18}
								/>
								<Text {...LABEL} x={x + length / 2} y={BAR.top + 17} fill={isPlaying ? palette.page : tones.accent}>
									{beat.index}
								</Text>
							</G>
						);
					})}
					{triggers.map(seconds => (
						<G key={seconds}>
							<Text
								{...LABEL}
								x={Math.min(seconds * scale, width - 13)}
								y={11}
								fill={tones.waiting}
							>{`${Math.round(seconds)} s`}</Text>
							<Path d={`M${seconds * scale - 5} 16 h10 l-5 7 z`} fill={tones.waiting} />
						</G>
					))}
					{playedSec !== null && (
						<Rect
							x={Math.min(playedSec * scale, width - 2)}
							y={BAR.top - 3}
							width={2}
							height={BAR.height + 6}
							rx={1}
							fill={tones.plain}
						/>
					)}
				</Svg>
			)}
		</View>
	);
}
