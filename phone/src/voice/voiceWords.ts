export const SILENT_NOTE =
	'TikTok wants sound in paid ads, so add a track from its commercial library before this one runs.';
export const NO_VOICE_SERVICE = 'This server has no voice service, so a key cannot work here.';
