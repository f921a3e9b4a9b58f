:root {
	color-scheme: dark;
	--page: #050506;
	--card: #131316;
	--raised: #1c1c20;
	--outline: rgb(255 255 255 / 8%);
	--strong-outline: rgb(255 255 255 / 16%);
	--text: #f0f0f2;
	--dim: #94949c;
	--accent: #09afd9;
}
* {
	box-sizing: border-box;
	margin: 0;
}
body {
	background: var(--page);
	color: var(--text);
	font:
		14px/20px Inter,
		system-ui,
		sans-serif;
	overflow-wrap: anywhere;
}
main {
	display: grid;
	gap: 8px;
	max-width: 560px;
	margin: auto;
	padding: 16px 16px 40px;
}
header {
	margin-bottom: 8px;
}
h1 {
	font-size: 24px;
	font-weight: 800;
	letter-spacing: -0.3px;
	line-height: 30px;
}
h2.label {
	margin-top: 12px;
}
strong {
	font-size: 22px;
	font-weight: 800;
	line-height: 28px;
}
b {
	font-weight: 600;
}
.label {
	color: var(--dim);
	font-size: 11px;
	font-weight: 600;
	letter-spacing: 0.5px;
	text-transform: uppercase;
}
.detail {
	color: var(--dim);
	font-size: 13px;
}
.note {
	padding: 0 2px;
}
.tiles {
	display: grid;
	grid-template-columns: 1fr 1fr;
	gap: 8px;
}
.card {
	display: grid;
	gap: 6px;
	padding: 14px;
	border: 1px solid var(--outline);
	border-radius: 14px;
	background: var(--card);
	list-style: none;
}
.current {
	border-color: var(--accent);
}
.row {
	display: flex;
	align-items: center;
	justify-content: space-between;
	gap: 12px;
}
.row > :last-child {
	flex: none;
}
li + li {
	margin-top: 4px;
	padding-top: 10px;
	border-top: 1px solid var(--outline);
}
.badge {
	padding: 2px 8px;
	border-radius: 6px;
	background: color-mix(in srgb, currentcolor 15%, transparent);
	font-size: 11px;
	font-weight: 700;
}
.banner {
	padding: 12px 14px;
	border: 1px solid;
	border-radius: 10px;
}
button,
select {
	width: 100%;
	min-height: 44px;
	margin-top: 4px;
	padding: 0 14px;
	border: 1px solid var(--strong-outline);
	border-radius: 12px;
	background: var(--raised);
	color: var(--text);
	font: inherit;
	font-weight: 600;
}
/* iOS zooms in on a field with smaller text. */
select {
	font-size: 16px;
	font-weight: 400;
}
button:active {
	opacity: 0.7;
}
.main {
	border: 0;
	background: var(--accent);
	color: var(--page);
}
.accent {
	color: var(--accent);
}
.good {
	color: #4fd1a5;
}
.warning {
	color: #e0c07d;
}
.bad {
	color: #f47272;
}
.idle {
	color: var(--text);
}
