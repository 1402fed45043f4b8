export type CustomersRefusal = 'customerOwes' | 'customerAwaitsDelivery' | 'customerHoldsContainers';
