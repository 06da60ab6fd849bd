import Droplet from 'lucide-react-native/icons/droplet';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

// Size repeats the band, so that color is never the only cue.
const DOT_CLASS_NAMES = {
	low: 'h-[7px] w-[7px] bg-score-low',
	mid: 'h-2.5 w-2.5 bg-score-mid',
	high: 'h-3.5 w-3.5 bg-score-high',
	unscored: 'h-[9px] w-[9px] border-[1.5px] border-muted-foreground',
};

/** @param {{ dot: 'low' | 'mid' | 'high' | 'unscored' }} props */
export function ScoreDot({ dot }) {
	return <View className={`rounded-full ${DOT_CLASS_NAMES[dot]}`} />;
}

export function PeriodMark() {
	return <Icon as={Droplet} colorName="period" size={12} isFilled />;
}
