import Star from 'lucide-react-native/icons/star';

import { feedbackText as text } from '@/i18n/feedback';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';

interface RatingFieldProps {
  /** 1 to 5, or null before a choice. */
  value: number | null;
  onChange: (rating: number) => void;
  error?: string;
}

export function RatingField({ value, onChange, error }: RatingFieldProps) {
  const description = value === null ? text.ratingPrompt : text.ratingNames[value - 1];
  return (
    <Card>
      <Row role="radiogroup" aria-label={text.rating} justify="space-evenly" wrap>
        {text.ratingNames.map((name, index) => {
          const rating = index + 1;
          const isFilled = value !== null && rating <= value;
          return (
            <PressableSurface
              key={rating}
              role="radio"
              aria-label={text.ratingOption(rating, name)}
              aria-checked={rating === value}
              onPress={() => onChange(rating)}
              style={{ alignItems: 'center' }}
            >
              <Icon
                icon={Star}
                size={38}
                color={isFilled ? 'primary' : 'borderStrong'}
                isFilled={isFilled}
              />
            </PressableSurface>
          );
        })}
      </Row>
      <Typography
        variant="detailStrong"
        color={error ? 'error' : 'textSecondary'}
        align="center"
        aria-live="polite"
      >
        {error ?? description}
      </Typography>
    </Card>
  );
}
