import { useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, limitedTextScale, RADII } from '../theme/metrics';
import { RoundButton } from './RoundButton';

const ContentColorContext = createContext(null);

/** An icon button in the colour of the app bar around it. */
export function AppBarAction(props) {
  return <RoundButton color={use(ContentColorContext)} {...props} />;
}

function BackAction() {
  const { t } = useTranslation();
  return (
    <AppBarAction icon="arrow-left" label={t('common.back')} onPress={useNavigation().goBack} />
  );
}

export function CloseAction() {
  const { t } = useTranslation();
  return <AppBarAction icon="close" label={t('common.close')} onPress={useNavigation().goBack} />;
}

/**
 * The coloured bar at the top of a screen. `title` is a string or an element. With `children` it
 * becomes a panel with rounded lower corners.
 */
export function AppBar({
  title,
  titleVariant = 'titleLarge',
  leading = <BackAction />,
  actions,
  backgroundColor,
  contentColor,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const color = contentColor ?? colors.onAppBar;

  return (
    <ContentColorContext value={color}>
      <View
        style={[
          { paddingTop: insets.top, backgroundColor: backgroundColor ?? colors.appBar },
          children && styles.panel,
        ]}
      >
        <View style={styles.bar}>
          {leading}
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={titleVariant}
              numberOfLines={titleVariant === 'titleLarge' ? 1 : 2}
              style={[styles.title, !leading && styles.firstTitle, { color }]}
              {...limitedTextScale}
            >
              {title}
            </Text>
          ) : (
            title
          )}
          {actions}
        </View>
        {children && <View style={contentColumn}>{children}</View>}
      </View>
    </ContentColorContext>
  );
}

const styles = StyleSheet.create({
  panel: { borderBottomLeftRadius: RADII.panel, borderBottomRightRadius: RADII.panel },
  bar: {
    ...contentColumn,
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  title: { flex: 1, paddingLeft: 8 },
  firstTitle: { paddingLeft: 12 },
});
