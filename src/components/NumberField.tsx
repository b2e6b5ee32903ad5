import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { NumberError } from '../domain/numberSchemas';
import { FONTS, LIMITED_FONT_SCALE } from '../theme/typography';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends TextFieldProps {
  /** A string field of the enclosing `FormProvider`, validated by a schema of `numberSchemas`. */
  name: string;
  unit: string;
  /** Controls shown after the unit. */
  children?: ReactNode;
}

export function NumberField({
  name,
  unit,
  children,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const error = fieldState.error?.message as NumberError | undefined;

  return (
    <LargeTextField
      inputRef={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={error && t(`numberError.${error}`)}
      inputMode="numeric"
      // iOS number pads have no return key; with this prop React Native adds a Done bar above them.
      returnKeyType="done"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      selectTextOnFocus
      suffix={
        <>
          <Unit variant="captionBold" color="secondaryText" hasLimitedScale>
            {unit}
          </Unit>
          {children}
        </>
      }
      {...fieldProps}
    />
  );
}

const LargeTextField = styled(TextField)`
  font-family: ${FONTS.black};
  font-size: 26px;
`;

const Unit = styled(Text)`
  margin-right: 8px;
`;
