// Draws the app icons and splash images in assets/images/ from the Evenday mark.
const path = require('node:path');

const { launchBrowser } = require('./launchBrowser');
const { COLOR_SCHEMES } = require('../constants/colors');

const { light, dark } = COLOR_SCHEMES;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const WHITE = '#FFFFFF';
const ON_WATER = { sunColor: light.illustrationGlow, lineColor: light.background };

// `scale` keeps the mark inside each platform's mask.
const IMAGES = {
	icon: { size: 1024, scale: 1, backgroundColor: light.illustrationWater, ...ON_WATER },
	'adaptive-icon': { size: 1024, scale: 0.72, ...ON_WATER },
	'monochrome-icon': { size: 1024, scale: 0.72, sunColor: WHITE, lineColor: WHITE },
	'notification-icon': { size: 96, scale: 1.35, sunColor: WHITE, lineColor: WHITE },
	splash: { size: 720, scale: 1, sunColor: light.illustrationSun, lineColor: light.primary },
	'splash-dark': { size: 720, scale: 1, sunColor: dark.illustrationSun, lineColor: dark.primary },
};

function createMarkSvg({ size, scale, backgroundColor = 'none', sunColor, lineColor }) {
	return `<svg width="${size}" height="${size}" viewBox="-50 -50 100 100" style="display:block">
		<rect x="-50" y="-50" width="100" height="100" fill="${backgroundColor}"/>
		<g transform="scale(${scale})">
			<path d="M-23 -2a23 23 0 0 1 46 0z" fill="${sunColor}"/>
			<path d="M-31 5h62M-19 14.5h38M-8 24h16" stroke="${lineColor}" stroke-width="4.5"
				stroke-linecap="round"/>
		</g>
	</svg>`;
}

async function generateIcons() {
	const browser = await launchBrowser();
	const page = await browser.newPage();
	for (const [name, image] of Object.entries(IMAGES)) {
		await page.setViewportSize({ width: image.size, height: image.size });
		await page.setContent(`<body style="margin:0">${createMarkSvg(image)}</body>`);
		await page.screenshot({
			path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
			omitBackground: !image.backgroundColor,
		});
	}
	await browser.close();
}

generateIcons();
