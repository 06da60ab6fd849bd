import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './userActions';

const PLOT_SIZE = { width: 300, height: 200 };

export function getChart() {
	return screen.getByRole('adjustable', { name: /^Chart of/ });
}

/** The chart draws its canvas and its labels only once it has a size. */
export async function measureChart() {
	fireEvent(screen.getByTestId('chart-plot'), 'layout', { nativeEvent: { layout: PLOT_SIZE } });
	await advanceTime(1);
}

async function fireGesture(testId, events) {
	await measureChart();
	await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
	await advanceTime(1);
}

/** @param {number} fraction From 0 at the plot's left edge to 1 at its right edge. */
export function tapChart(fraction) {
	return fireGesture('chart tap', [{ state: State.END, x: fraction * PLOT_SIZE.width }]);
}

export function scrubChart(startFraction, endFraction) {
	return fireGesture('chart scrub', [
		{ state: State.ACTIVE, x: startFraction * PLOT_SIZE.width },
		{ state: State.ACTIVE, x: endFraction * PLOT_SIZE.width },
	]);
}
