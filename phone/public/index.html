<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="color-scheme" content="dark" />
		<title>%WEB_TITLE%</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
				background: #050506;
			}
			body {
				overflow: hidden;
				-webkit-font-smoothing: antialiased;
			}
			#root {
				display: flex;
			}
		</style>
	</head>
	<body>
		<noscript>Ad Studio needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
