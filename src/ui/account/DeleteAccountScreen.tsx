import { router, type Href } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Gift from 'lucide-react-native/icons/gift';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';

import type { DeletionStatus } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useDeleteAccount, useDeletionStatus } from '@/hooks/useAccount';
import { useWorkspace } from '@/hooks/useWorkspace';
import { accountText } from '@/i18n/account';
import { SUPPORT_ERRORS } from '@/i18n/errors/support';
import { usePrompts } from '@/providers/PromptsContext';
import { ExplanationRow } from '@/ui/account/ExplanationRow';
import { RowGroup } from '@/ui/account/RowGroup';
import { Button } from '@/ui/components/Button';
import { IconCircle } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { ErrorNotice } from '@/ui/components/Notice';
import { getVisibleData, QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';

const text = accountText.deletion;

/** `href` is the customer's tab in which the blocker is resolved. */
const BLOCKERS = [
  { field: 'openOrderCount', icon: ShoppingBag, href: '/orders' },
  { field: 'sentGiftCount', icon: Gift, href: '/gifts' },
  { field: 'receivedGiftCount', icon: Gift, href: '/gifts' },
  { field: 'hasPendingTopUp', icon: Wallet, href: '/wallet' },
] as const;

function Blockers({ status }: { status: DeletionStatus }) {
  const { redirectRoute, switchToShopping } = useWorkspace();

  function openTab(href: Href): void {
    // The customer's tabs redirect staff and admins who are not shopping.
    if (redirectRoute) switchToShopping();
    else if (router.canDismiss()) router.dismissAll();
    router.navigate(href);
  }

  return (
    <RowGroup label={text.blockersGroup}>
      {BLOCKERS.filter(({ field }) => status[field]).map(({ field, icon, href }) => (
        <ListRow
          key={field}
          leading={<IconCircle icon={icon} color="warning" background="warningSurface" />}
          title={text.blockers[field].title(Number(status[field]))}
          subtitle={text.blockers[field].detail}
          onPress={() => openTab(href)}
        />
      ))}
    </RowGroup>
  );
}

function Consequences({ balancePaise }: { balancePaise: number }) {
  const hasBalance = balancePaise > 0;
  return (
    <RowGroup label={text.effectsGroup}>
      <ExplanationRow
        icon={Wallet}
        title={hasBalance ? text.balanceTitle(formatRupees(balancePaise)) : text.noBalanceTitle}
        text={hasBalance ? text.balanceDetail : text.noBalanceDetail}
      />
      <ExplanationRow icon={Eraser} title={text.erasedTitle} text={text.erasedDetail} />
      <ExplanationRow icon={Archive} title={text.keptTitle} text={text.keptDetail} />
    </RowGroup>
  );
}

export function DeleteAccountScreen() {
  const { confirmAction, showToast } = usePrompts();
  const query = useDeletionStatus();
  const status = getVisibleData(query);
  const deletion = useDeleteAccount(() => showToast(text.deleted));

  async function confirmDeletion(): Promise<void> {
    if (await confirmAction(text.confirmation)) deletion.mutate();
  }

  const footer = status && (
    <>
      {status.canDelete && <ErrorNotice error={deletion.error} />}
      <Button
        variant="destructiveOutlined"
        label={text.action}
        disabledReason={status.canDelete ? undefined : SUPPORT_ERRORS.deletion_blocked}
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen title={text.title} footer={footer}>
      <ScrollContent>
        <Column gap="xs">
          <Typography variant="title">{text.heading}</Typography>
          <Typography color="textSecondary">{text.message}</Typography>
        </Column>
        <QueryView query={query} placeholderLeadingSize={40}>
          {(data) => (
            <>
              {!data.canDelete && <Blockers status={data} />}
              <Consequences balancePaise={data.balancePaise} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
