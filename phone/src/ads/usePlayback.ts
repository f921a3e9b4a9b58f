import type { Ad } from '@adstudio/contract';
import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { serverUrl } from '../api/client';
import { mediaIdentity } from '../media/deliverables';
import { fetchFreshAd } from './queries';

export interface Playback {
	player: VideoPlayer;
	/** False until the user first plays this video, while its poster shows. */
	hasStarted: boolean;
	hasFailed: boolean;
	playFrom: (seconds: number) => void;
	retry: () => void;
}

function seekAndPlay(player: VideoPlayer, seconds: number): void {
	player.currentTime = seconds;
	player.play();
}

/**
 * Holds on to one signed path, so that a poll never restarts the video. It takes another when the video
 * itself is replaced, or when the path expires, and then carries on from where it was.
 */
export function usePlayback(ad: Ad): Playback {
	const identity = ad.videoPath && mediaIdentity(ad.videoPath);
	const fresh = { identity, path: ad.videoPath, attempt: 0, hasStarted: false, hasFailed: false };
	const [source, setSource] = useState(fresh);
	if (source.identity !== identity) {
		setSource(fresh);
	}
	const lastSec = useRef(0);
	const resumeSec = useRef<number | null>(null);

	// A fragment never reaches the server, but makes a new player for a second try at the same path.
	const url = source.path && `${serverUrl(source.path)}${source.attempt > 0 ? `#${source.attempt}` : ''}`;
	const player = useVideoPlayer(url);
	useEffect(() => reportTime(player), [player]);

	const isFocused = useIsFocused();
	useEffect(() => {
		if (!isFocused) {
			player.pause();
		}
	}, [isFocused, player]);

	async function renew(isAskedFor: boolean) {
		const path = await fetchFreshAd(ad.id).then(
			({ videoPath }) => videoPath,
			() => null,
		);
		const canTry = path !== null && (isAskedFor || path !== source.path);
		resumeSec.current = canTry && source.hasStarted ? lastSec.current : null;
		setSource(held =>
			canTry ? { ...held, path, attempt: held.attempt + 1, hasFailed: false } : { ...held, hasFailed: true },
		);
	}
	useEventListener(player, 'timeUpdate', ({ currentTime }) => {
		lastSec.current = currentTime || lastSec.current;
	});
	useEventListener(player, 'statusChange', ({ status }) => {
		if (status === 'error') {
			void renew(false);
		} else if (status === 'readyToPlay' && resumeSec.current !== null) {
			seekAndPlay(player, resumeSec.current);
			resumeSec.current = null;
		}
	});

	return {
		player,
		hasStarted: source.hasStarted,
		hasFailed: source.hasFailed,
		retry: () => void renew(true),
		playFrom: seconds => {
			lastSec.current = seconds;
			setSource(held => ({ ...held, hasStarted: true }));
			seekAndPlay(player, seconds);
		},
	};
}

function reportTime(player: VideoPlayer): () => void {
	player.timeUpdateEventInterval = 0.25;
	return () => {
		// A phone releases the player with its timer. On the web the timer would run on.
		if (Platform.OS === 'web') {
			player.timeUpdateEventInterval = 0;
		}
	};
}
