import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';

import { hasErrorCode } from '@/api/ApiError';
import { getGiftState } from '@/core/gifts';
import { formatPhone } from '@/core/phone';
import { useGift } from '@/hooks/useGifts';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import { commonText } from '@/i18n/common';
import { giftText } from '@/i18n/gifts';
import { Button } from '@/ui/components/Button';
import { MessageView } from '@/ui/components/MessageView';
import { QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { ReceivedGiftView } from '@/ui/gifts/ReceivedGiftView';
import { SentGiftView } from '@/ui/gifts/SentGiftView';

function GiftNotFound() {
  const { phone } = useUser();
  return (
    <MessageView
      icon={Gift}
      title={giftText.notFoundTitle}
      message={giftText.notFoundMessage(formatPhone(phone))}
    >
      <Button label={giftText.seeGifts} onPress={() => router.dismissTo('/gifts')} />
    </MessageView>
  );
}

/** A gift as its recipient or its sender sees it. */
export function GiftScreen({ giftId }: { giftId: string }) {
  const query = useGift(giftId);
  const now = useNow();
  const isOpenSentGift =
    query.data?.direction === 'sent' && getGiftState(query.data, now) === 'open';
  return (
    <Screen
      title={giftText.title}
      footer={isOpenSentGift && <Button label={commonText.done} onPress={navigateBack} />}
    >
      <ScrollContent>
        {hasErrorCode(query.error, 'not_found', 'invalid_request') ? (
          <GiftNotFound />
        ) : (
          <QueryView query={query} placeholderLeadingSize={60}>
            {(gift) =>
              gift.direction === 'sent' ? (
                <SentGiftView gift={gift} state={getGiftState(gift, now)} />
              ) : (
                <ReceivedGiftView
                  gift={gift}
                  state={getGiftState(gift, now)}
                  hasFailed={query.error !== null}
                />
              )
            }
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
