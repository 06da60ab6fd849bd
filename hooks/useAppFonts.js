import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { useFonts } from 'expo-font';

const FONTS = { DMSans_400Regular, DMSans_500Medium, DMSans_600SemiBold, Fraunces_500Medium };

/** @returns {boolean} Whether loading has settled. After a failure, text uses the system font. */
export function useAppFonts() {
	const [isLoaded, error] = useFonts(FONTS);
	return isLoaded || error !== null;
}
