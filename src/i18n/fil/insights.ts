import { dashboard } from './insights/dashboard';

export const insights = {
  dashboard,
  monthToDate: 'Benta ngayong {{month}}',
  monthToDateNote: 'Lahat ng order ngayong buwan, bayad man o hindi',
  projected: 'Tantiyang benta sa katapusan',
  basis: 'Batay sa huling 28 araw',
  shortBasis: 'Batay sa {{days}} araw mula sa unang order mo',
  sum: 'Karaniwang {{daily}} kada araw · Natitirang araw: {{days}}',
  notEnough: 'Kulang pa ang data',
  notEnoughHint:
    'Kailangan ng {{needed}} araw mula sa unang order para makapagtantiya. {{days}} pa lang ngayon.',
  dailySales: 'Benta kada araw, huling 28 araw',
  salesChart: 'Benta sa bawat isa sa huling 28 araw',
  bestDay: 'Pinakamalakas: {{day}}, {{amount}}',
  noSales: 'Walang benta sa huling 28 araw',
  noSalesHint: 'Dito lalabas ang bawat order na ise-save mo.',
  stockout: 'Ilang araw bago maubos',
  stockBasis: 'Batay sa nagamit sa huling 28 araw. May babala kapag 7 araw na lang, o nasa reorder level na.',
  usage: 'Takbo ng paggamit',
  usageChart: 'Nagamit na {{name}} sa bawat isa sa huling 28 araw',
  weeks: '{{latest}} ang nagamit sa huling 7 araw, at {{before}} sa 7 araw bago nito.',
  noUsageHint: 'Dito lalabas ang benta ng mga produktong gumagamit nito.',
};
