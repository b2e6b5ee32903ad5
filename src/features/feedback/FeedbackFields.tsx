import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useLayoutClass } from '../../components/useLayoutClass';
import {
  FEEDBACK_CATEGORIES,
  findMessageError,
  MAX_MESSAGE_LENGTH,
  measureMessage,
} from '../../domain/feedbackSchema';
import { useServices } from '../../services/ServicesContext';
import { TYPOGRAPHY } from '../../theme/typography';
import type { FeedbackFormValues } from './useFeedbackForm';

function MessageCounter({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const lengths = { length: measureMessage(message), maxLength: MAX_MESSAGE_LENGTH };
  return (
    <Hint
      aria-label={t('feedback.counterDescription', lengths)}
      color={lengths.length > MAX_MESSAGE_LENGTH ? 'debt' : 'secondaryText'}
    >
      {t('feedback.counter', lengths)}
    </Hint>
  );
}

export function FeedbackFields({
  control,
}: {
  control: Control<FeedbackFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { isNarrow, hasLargeText } = useLayoutClass();
  const { field: category } = useController({ control, name: 'category' });
  const { field: message, fieldState } = useController({ control, name: 'message' });
  const { field: versionOption } = useController({ control, name: 'shouldIncludeVersion' });
  const messageError = fieldState.invalid ? findMessageError(message.value) : null;
  const versionLabel = t('feedback.includeVersion', { version: appVersion });

  return (
    <>
      <SegmentedControl
        label={t('feedback.category')}
        values={FEEDBACK_CATEGORIES}
        selectedValue={category.value}
        formatValue={value => t(`feedback.categories.${value}`)}
        onChange={category.onChange}
      />
      <ListSection>
        <Touchable
          role="checkbox"
          aria-label={versionLabel}
          aria-checked={versionOption.value}
          onPress={() => versionOption.onChange(!versionOption.value)}
        >
          <ListRow
            icon={Smartphone}
            title={versionLabel}
            accessory={
              <Icon
                icon={versionOption.value ? SquareCheck : Square}
                color="primaryText"
                size={26}
              />
            }
          />
        </Touchable>
      </ListSection>
      <MessageField
        testID="feedback-input"
        label={t('feedback.message')}
        labelAccessory={<MessageCounter message={message.value} />}
        placeholder={t(`feedback.placeholder.${category.value}`)}
        errorMessage={messageError === null ? undefined : t(`feedback.error.${messageError}`)}
        background="card"
        multiline
        textAlignVertical="top"
        inputRef={message.ref}
        value={message.value}
        onChangeText={message.onChange}
        $height={isNarrow && !hasLargeText ? 112 : 160}
      />
    </>
  );
}

/** The height is fixed so that a long message scrolls inside the field and the counter stays in view. */
const MessageField = styled(TextField)<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  padding-top: 14px;
  font-family: ${TYPOGRAPHY.body.fontFamily};
  font-size: ${TYPOGRAPHY.body.fontSize}px;
`;
