import {useColors} from '@/shared/theme/useTheme';
import type {MessageRow} from './threadRows';

export interface BubbleColors {
  fill: string;
  outline: string;
  text: string;
  detail: string;
  tile: string;
}

export function useBubbleColors(status: MessageRow['status']): BubbleColors {
  const colors = useColors();
  const {primary, onPrimary, primaryContainer, cardBackground} = colors;
  const {danger} = colors.tones;
  const neutralContent = {
    text: colors.textPrimary,
    detail: colors.textSecondary,
    tile: cardBackground,
  };
  switch (status) {
    case 'incoming':
      return {
        ...neutralContent,
        fill: cardBackground,
        outline: colors.outline,
        tile: colors.surfaceVariant,
      };
    case 'pending':
      return {...neutralContent, fill: primaryContainer, outline: primaryContainer};
    case 'rejected':
      return {...neutralContent, fill: danger.fill, outline: danger.fill, detail: danger.text};
    case 'sent':
    case 'read':
      return {
        fill: primary,
        outline: primary,
        text: onPrimary,
        detail: onPrimary,
        tile: colors.onPrimarySurface,
      };
  }
}
