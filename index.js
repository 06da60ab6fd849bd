import { registerRootComponent } from 'expo';

import { appLock } from '@/services/appLock';
import { createNativeBillingService } from '@/services/billingNative';
import { device } from '@/services/device';
import { haptics } from '@/services/haptics';
import { reminder } from '@/services/reminder';
import { screenReader } from '@/services/screenReader';
import { createStorage } from '@/services/storage';
import { telemetry } from '@/services/telemetry';
import TimePicker from '@/services/TimePicker';
import { tone } from '@/services/tone';

import AppRoot from './AppRoot';

const services = {
	appLock,
	billing: createNativeBillingService(),
	device,
	haptics,
	reminder,
	screenReader,
	storage: createStorage(),
	telemetry,
	TimePicker,
	tone,
};

registerRootComponent(() => <AppRoot services={services} />);
