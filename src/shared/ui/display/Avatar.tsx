import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getInitials} from '@/shared/lib/text';
import type {Tone} from '@/shared/theme/palettes';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';

const AVATAR_TONES: Tone[] = ['information', 'transit', 'success', 'warning', 'primary'];

interface AvatarProps {
  name: string;
  /** Omit it for no presence dot. */
  isOnline?: boolean;
  size?: number;
}

function getNameTone(name: string): Tone {
  const checksum = sumBy(name.split(''), character => character.charCodeAt(0));
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

/** Decorative: the row around it states the name and presence in text. */
export function Avatar({name, isOnline, size = 44}: AvatarProps): ReactElement {
  const styles = useStyles();
  const {tones} = useColors();
  const tone = getNameTone(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor: tones[tone].fill}]}>
      <AppText
        variant={size > 52 ? 'metric' : 'rowTitle'}
        weight="bold"
        tone={tone}
        allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
      {isOnline !== undefined && (
        <View
          style={[
            styles.presence,
            {backgroundColor: tones[isOnline ? 'success' : 'neutral'].chart},
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {alignItems: 'center', justifyContent: 'center', borderRadius: 999},
  presence: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.cardBackground,
  },
}));
