import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/layout';
import { MAX_RATING } from '@/constants/limits';
import { usePalette } from '@/hooks/use-display';
import type { FeedbackFormValues } from '@/validation/feedback.schema';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** Tapping the chosen star again clears the rating. */
export function RatingField({ control }: { control: Control<FeedbackFormValues> }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { value, onChange } = useController({ control, name: 'rating' }).field;
  const chosenRating = Number(value);
  return (
    <Field label={t('feedback.rating')} errorText={undefined}>
      <Row role="radiogroup" aria-label={t('feedback.rating')}>
        {RATINGS.map((rating) => {
          const isFilled = rating <= chosenRating;
          return (
            <Touchable
              key={rating}
              role="radio"
              label={t('feedback.stars', { count: rating })}
              aria-checked={rating === chosenRating}
              onPress={() => onChange(rating === chosenRating ? '' : String(rating))}
              style={[
                styles.star,
                {
                  backgroundColor: isFilled ? palette.accent : palette.card,
                  borderColor: isFilled ? palette.accent : palette.outline,
                },
              ]}
            >
              <Icon name="star" size={24} color={isFilled ? palette.onAccent : palette.secondaryText} />
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  star: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
