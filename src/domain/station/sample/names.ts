import { inTurn, type Dice } from './dice';

// Everyone here is made up.
const words = (text: string): string[] => text.split(/,\s*/);

const GIVEN = words(`Maria, Jose, Luz, Ramon, Teresita, Danilo, Marites, Rolando, Cristina, Arnel, Lourdes,
  Noel, Jocelyn, Efren, Divina, Rodel, Imelda, Gerry, Analyn, Benjie, Corazon, Wilfredo, Rowena, Dante,
  Myrna, Edgar, Liza, Nestor, Grace, Paolo, Nenita`);
const FAMILY = words(`Santos, Reyes, Dela Cruz, Bautista, Peña, Garcia, Mendoza, Villanueva, Ramos, Aquino,
  Castillo, Navarro, Salazar, Mercado, Dizon, Soriano, Manalo, Ocampo, Pascual, Tolentino, Magsino, Ibañez,
  Lim, Panganiban, Evangelista, Dimaculangan, Abad, Francisco, Rivera`);
const TRADES = words('Carinderia, Sari-Sari Store, Bakery, Dental Clinic, Boarding House, Laundry, Hardware');
const STREETS = words('Rizal, Mabini, Bonifacio, Sampaguita, Narra, Acacia, Luna, Burgos, Ilang-Ilang');
const LANDMARKS = words(`green gate, beside the chapel, across the covered court, second floor, ring twice,
  behind the school, leave with the guard, mind the dog, near the tricycle terminal`);

export const STATION_NAME = 'Linaw Refilling Station';
export const COUNTER_HAND = 'Joy';
export const ROUNDS = [
  { driver: 'Jun', route: 'Town centre', areas: ['Centro', 'Palengke'] },
  { driver: 'Marlon', route: 'Riverside', areas: ['Tabing Ilog', 'Doña Aurora'] },
  { driver: 'Rey', route: 'Uphill', areas: ['San Isidro', 'Villa Esperanza'] },
];
export const FAIL_REASONS = ['Closed', 'Nobody home', 'Road flooded'];

/** The two lists' lengths share no factor, so a name comes round again only after 899 customers. */
export function customerName(index: number, isShop: boolean): string {
  const [given, family] = [inTurn(GIVEN, index), inTurn(FAMILY, index)];
  return isShop ? `${given}’s ${inTurn(TRADES, index)}` : `${given} ${family}`;
}

export function addressNote(dice: Dice): string {
  return `${dice.between(1, 240)} ${dice.pick(STREETS)} St, ${dice.pick(LANDMARKS)}`;
}

/** In an obviously invented block, because the app has a call button. */
export function phoneNumber(index: number): string {
  return `0900 000 ${String(index + 1).padStart(4, '0')}`;
}
