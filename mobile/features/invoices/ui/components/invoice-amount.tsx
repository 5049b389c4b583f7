import { isOverdue } from '@tidecall/domain/invoice-states';
import { formatMoney } from '@tidecall/domain/money';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/use-clock';
import { dueWords } from '../../invoice-words';

export function InvoiceAmount({ invoice }: { invoice: Invoice }): ReactNode {
  const today = useToday();
  const isVoid = invoice.status === 'void';
  return (
    <Column accessible style={styles.amount}>
      <Text
        variant="hero"
        colour={isVoid ? 'muted' : 'text'}
        maxFontSizeMultiplier={1.2}
        style={isVoid && styles.struck}
      >
        {formatMoney(invoice.total)}
      </Text>
      <Text colour={isOverdue(invoice, today) ? 'bad' : 'muted'}>{dueWords(invoice, today)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'center', paddingBottom: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
});
