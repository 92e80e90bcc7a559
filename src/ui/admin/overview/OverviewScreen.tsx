import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import User from 'lucide-react-native/icons/user';
import Wine from 'lucide-react-native/icons/wine';

import { useAdminOverview } from '@/hooks/admin/useAdminOverview';
import { areaText } from '@/i18n/admin/areas';
import { auditText, feedbackReviewText, overviewText as text } from '@/i18n/admin/overview';
import { walletCapText } from '@/i18n/admin/payouts';
import { adminProductText } from '@/i18n/admin/products';
import { QueueCard } from '@/ui/admin/overview/QueueCard';
import { IconRow } from '@/ui/admin/shared/IconRow';
import { RowCard } from '@/ui/components/Card';
import { GroupLabel, PageTitle } from '@/ui/components/Headings';
import { IconButton } from '@/ui/components/IconButton';
import { QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';

export function OverviewScreen() {
  const overviewQuery = useAdminOverview();
  const accountButton = (
    <IconButton
      icon={User}
      variant="outlined"
      label={text.account}
      onPress={() => router.push('/account')}
    />
  );
  return (
    <Screen isTab>
      <ScrollContent>
        <PageTitle overline={text.overline} title={text.tabs.overview} actions={accountButton} />
        <QueryView query={overviewQuery}>
          {(overview) => <QueueCard overview={overview} />}
        </QueryView>
        <GroupLabel>{text.manage}</GroupLabel>
        <RowCard>
          <IconRow
            icon={MapPinned}
            title={areaText.title}
            subtitle={text.areasDetail}
            onPress={() => router.push('/admin/areas')}
          />
          <IconRow
            icon={Wine}
            title={adminProductText.title}
            subtitle={text.productsDetail}
            onPress={() => router.push('/admin/products')}
          />
          <IconRow
            icon={Gauge}
            title={walletCapText.title}
            subtitle={text.walletCapsDetail}
            onPress={() => router.push('/admin/wallet-caps')}
          />
        </RowCard>
        <GroupLabel>{text.review}</GroupLabel>
        <RowCard>
          <IconRow
            icon={MessageSquareText}
            title={feedbackReviewText.title}
            subtitle={text.feedbackDetail}
            onPress={() => router.push('/admin/feedback')}
          />
          <IconRow
            icon={ScrollText}
            title={auditText.title}
            subtitle={text.auditDetail}
            onPress={() => router.push('/admin/audit')}
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
