module.exports = [
	{ name: 'week-empty', url: '/week?journal=empty' },
	{ name: 'week-empty-earlier', url: '/week?journal=empty&date=2026-12-01' },
	{ name: 'week-first-day', url: '/week?journal=1-day' },
	{ name: 'week-third-day', url: '/week?journal=3-days' },
	{ name: 'week-current', url: '/week?journal=6-months' },
	{ name: 'week-earlier', url: '/week?journal=6-months&date=2026-10-28' },
	{ name: 'week-years-ago', url: '/week?journal=15-years&date=2014-09-10' },
	{ name: 'week-crowded', url: '/week?journal=crowded' },
];
