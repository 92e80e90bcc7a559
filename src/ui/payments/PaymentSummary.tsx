import { formatRupees } from '@/core/money';
import { useWallet } from '@/hooks/useWallet';
import { paymentText as text } from '@/i18n/wallet';
import { Card, Divider } from '@/ui/components/Card';
import { SummaryLine } from '@/ui/components/SummaryLine';

/** The total against the wallet's balance. */
export function PaymentSummary({ totalPaise }: { totalPaise: number }) {
  const balancePaise = useWallet().data?.balancePaise;
  return (
    <Card>
      <SummaryLine label={text.total} value={formatRupees(totalPaise)} isEmphasized />
      {balancePaise !== undefined && (
        <>
          <SummaryLine label={text.walletBalance} value={formatRupees(balancePaise)} />
          <Divider />
          {totalPaise > balancePaise ? (
            <SummaryLine
              label={text.shortBy}
              value={formatRupees(totalPaise - balancePaise)}
              color="error"
            />
          ) : (
            <SummaryLine
              label={text.balanceAfter}
              value={formatRupees(balancePaise - totalPaise)}
            />
          )}
        </>
      )}
    </Card>
  );
}
