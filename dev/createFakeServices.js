import { createFakeAppLock } from './fakeAppLock';
import { createFakeBilling } from './fakeBilling';
import { createFakeDevice } from './fakeDevice';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeReminder } from './fakeReminder';
import { createFakeScreenReader } from './fakeScreenReader';
import { createFakeStorage } from './fakeStorage';
import { createFakeTelemetry } from './fakeTelemetry';
import FakeTimePicker from './FakeTimePicker';
import { createFakeTone } from './fakeTone';

/** In-memory stand-ins for every service. The storage is empty; `billingOptions` set the store. */
export function createFakeServices(billingOptions) {
	return {
		appLock: createFakeAppLock(),
		billing: createFakeBilling({ subscription: 'active', ...billingOptions }),
		device: createFakeDevice(),
		haptics: createFakeHaptics(),
		reminder: createFakeReminder(),
		screenReader: createFakeScreenReader(),
		storage: createFakeStorage(),
		telemetry: createFakeTelemetry(),
		TimePicker: FakeTimePicker,
		tone: createFakeTone(),
	};
}
