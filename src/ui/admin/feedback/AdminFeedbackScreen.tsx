import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import type { FeedbackView } from '@/api/schema';
import { useAdminFeedback, useFeedbackSummary } from '@/hooks/admin/useAdminFeedback';
import { flattenPages } from '@/hooks/pagination';
import { feedbackReviewText as text } from '@/i18n/admin/overview';
import { formatElapsedTime } from '@/i18n/format';
import { IconRow } from '@/ui/admin/shared/IconRow';
import { Badge } from '@/ui/components/Badge';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Typography } from '@/ui/components/Typography';

const SECTION_OPTIONS = (['comments', 'cities'] as const).map((value) => ({
  value,
  label: text.sections[value],
}));

function RatingStars({ rating }: { rating: number }) {
  return (
    <Row accessible role="img" aria-label={text.rating(rating)}>
      {[1, 2, 3, 4, 5].map((value) => (
        <Icon key={value} icon={Star} size={18} color="primary" isFilled={value <= rating} />
      ))}
    </Row>
  );
}

function FeedbackRow({ feedback }: { feedback: FeedbackView }) {
  return (
    <Column gap="xs" padding="md">
      <Row gap="sm" wrap>
        {feedback.rating !== null && <RatingStars rating={feedback.rating} />}
        {feedback.requestedCity ? <Badge label={text.askedFor(feedback.requestedCity)} /> : null}
        <Typography variant="caption" color="textSecondary">
          {formatElapsedTime(feedback.createdAt)}
        </Typography>
      </Row>
      {feedback.text ? <Typography selectable>{feedback.text}</Typography> : null}
    </Column>
  );
}

export function AdminFeedbackScreen() {
  const [section, setSection] = useState<keyof typeof text.sections>('comments');
  const feedbackQuery = useAdminFeedback();
  const summaryQuery = useFeedbackSummary();
  const summary = summaryQuery.data;

  const header = (
    <>
      {summary?.averageRating ? (
        <Card>
          <Row gap="lg" wrap>
            <Typography variant="amountDisplay">{summary.averageRating.toFixed(1)}</Typography>
            <Column gap="xs">
              <RatingStars rating={Math.round(summary.averageRating)} />
              <Typography variant="detail" color="textSecondary">
                {text.averageOf(summary.ratingCount)}
              </Typography>
            </Column>
          </Row>
        </Card>
      ) : null}
      <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={setSection} />
    </>
  );

  return (
    <Screen title={text.title}>
      {section === 'comments' ? (
        <QueryList
          query={feedbackQuery}
          header={header}
          getItems={(data) => flattenPages(data)}
          getKey={(feedback) => feedback.id}
          renderRow={(feedback) => <FeedbackRow feedback={feedback} />}
          empty={
            <MessageView
              icon={MessageSquareText}
              title={text.emptyTitle}
              message={text.emptyMessage}
            />
          }
        />
      ) : (
        <QueryList
          query={summaryQuery}
          header={header}
          getItems={({ requestedCities }) => requestedCities}
          getKey={(city) => city.name}
          renderRow={(city) => (
            <IconRow
              icon={MapPin}
              title={city.name}
              subtitle={text.requestCount(city.requestCount)}
            />
          )}
          empty={
            <MessageView icon={MapPin} title={text.noCitiesTitle} message={text.noCitiesMessage} />
          }
        />
      )}
    </Screen>
  );
}
