import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Soup from 'lucide-react-native/icons/soup';
import Tag from 'lucide-react-native/icons/tag';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Tornado from 'lucide-react-native/icons/tornado';
import Wine from 'lucide-react-native/icons/wine';
import Zap from 'lucide-react-native/icons/zap';

const ICONS_BY_ID = {
	'hot-flashes': Flame,
	'night-sweats': CloudRain,
	'brain-fog': CloudFog,
	'sleep-trouble': Moon,
	'mood-changes': CloudSun,
	anxiety: Tornado,
	fatigue: BatteryLow,
	'joint-aches': Bone,
	headache: Brain,
	'low-libido': Heart,
	'vaginal-dryness': Flower,
	palpitations: HeartPulse,
	alcohol: Wine,
	caffeine: Coffee,
	'spicy-food': Soup,
	stress: Zap,
	exercise: Footprints,
	'warm-room': ThermometerSun,
};

/** @returns The icon of a symptom or factor. Custom items share one. */
export function getCatalogIcon(item) {
	return ICONS_BY_ID[item.id] ?? Tag;
}
