export type MoneyRefusal = 'nothingOwed' | 'paidBeforeOrder' | 'paymentVoided';
