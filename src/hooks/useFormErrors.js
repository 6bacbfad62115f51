import { useTranslation } from 'react-i18next';

/** Returns `getErrorText(name)`: the error of a Formik field that has been touched, or undefined. */
export function useFormErrors({ errors, touched }) {
  const { t } = useTranslation();
  return (name) =>
    touched[name] && errors[name] ? t(`errors.${errors[name].key}`, errors[name]) : undefined;
}
