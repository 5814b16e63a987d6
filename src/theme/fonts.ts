import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

/** Font files by family name. */
export const fontAssets = { Fredoka_600SemiBold, Inter_400Regular, Inter_600SemiBold };
