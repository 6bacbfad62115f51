import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { AppIconPreview } from '../../components/AppIconPreview';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../components/Toast';
import { useServices } from '../../hooks/useServices';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import {
  APPEARANCES,
  ICON_NAMES,
  LANGUAGE_SETTINGS,
  selectSettings,
  settingsChanged,
} from '../../redux/settingsSlice';
import { ChoiceRow } from './SettingRows';

export function DisplaySection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { appIcon } = useServices();
  const settings = useSelector(selectSettings);

  async function changeIcon(iconName) {
    if (iconName === settings.iconName) {
      return;
    }
    try {
      await appIcon.setIcon(iconName);
      dispatch(settingsChanged({ iconName }));
    } catch (error) {
      showErrorToast(
        t(error.code === 'restart_needed' ? 'settings.iconRestartNeeded' : 'settings.iconRefused'),
      );
    }
  }

  return (
    <Section title={t('settings.display')}>
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        selectedValue={settings.appearance}
        onSelect={(appearance) => dispatch(settingsChanged({ appearance }))}
      />
      <Divider />
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGE_SETTINGS.map((value) => ({
          value,
          label: LANGUAGE_NAMES[value] ?? t('settings.systemLanguage'),
        }))}
        selectedValue={settings.language}
        onSelect={(language) => dispatch(settingsChanged({ language }))}
      />
      <Divider />
      <ChoiceRow
        icon="apps"
        title={t('settings.appIcon')}
        options={ICON_NAMES.map((value) => ({
          value,
          label: t(`settings.icons.${value}`),
          picture: <AppIconPreview iconName={value} size={46} />,
        }))}
        selectedValue={settings.iconName}
        onSelect={changeIcon}
      />
    </Section>
  );
}
