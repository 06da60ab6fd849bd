import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/renderApp';
import { dumpStorage } from '@/test/storedData';
import { pressControl } from '@/test/userActions';

test('deleting "Itchy skin" removes the symptom and its 3 scores', async () => {
	const services = await renderApp({
		initialUrl: '/more/symptoms',
		customSymptoms: [{ id: 'itchy-skin', name: 'Itchy skin' }],
		dayEntries: ['2027-01-11', '2027-01-12', '2027-01-13'].map((date) => ({
			date,
			scores: { 'itchy-skin': 5, 'brain-fog': 2 },
		})),
	});

	await pressControl('Edit Itchy skin');
	await pressControl('Delete symptom');
	expect(screen.getByText(/deletes 3 scores/)).toBeOnTheScreen();
	await pressControl('Delete symptom');

	expect(screen.queryByText('Itchy skin')).toBeNull();
	expect(JSON.stringify(dumpStorage(services))).not.toMatch(/itchy/i);
});
