import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins Tailwind classes; of two that conflict, the later one wins. */
export function cn(...classNames) {
	return twMerge(clsx(classNames));
}
