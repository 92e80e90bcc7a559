import { useConnectivityStatus } from '@/hooks/useConnectivity';
import { useWallet } from '@/hooks/useWallet';
import { limitsText as text } from '@/i18n/limits';
import { QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import { ExclusionCard } from '@/ui/limits/ExclusionCard';
import { MonthlyLimitCard } from '@/ui/limits/MonthlyLimitCard';

export function LimitsScreen() {
  const wallet = useWallet();
  const disabledReason = useConnectivityStatus() === 'online' ? undefined : text.needsConnection;
  return (
    <Screen title={text.title}>
      <ScrollContent>
        <Typography color="textSecondary">{text.introduction}</Typography>
        <QueryView query={wallet} placeholderLeadingSize={40}>
          {({ limits }) => (
            <>
              <MonthlyLimitCard limits={limits} disabledReason={disabledReason} />
              <ExclusionCard limits={limits} disabledReason={disabledReason} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
