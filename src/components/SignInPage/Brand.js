import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {Mark, Text} from '../index.js';

export default function Brand({style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.brand, style]}>
      <Mark size={80} />
      <Text variant="hero" tone="onPrimary">
        {t('common.appName')}
      </Text>
      <Text variant="heading" weight="regular" tone="onPrimary" align="center">
        {t('accounts.tagline')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  brand: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    backgroundColor: colors.brand,
  },
}));
