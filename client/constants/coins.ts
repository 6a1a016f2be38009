export interface Coin {
  /** Unique across regions. */
  id: string;
  name: string;
  diameterMm: number;
}

export interface CoinRegion {
  id: "us" | "euro" | "uk" | "canada" | "australia";
  name: string;
  coins: Coin[];
}

/**
 * Circulating coins with their nominal diameters. Coins that are not round are omitted: the euro
 * 20 cent, the UK 20p, 50p and £1, the Canadian $1 and the Australian 50c.
 */
export const COIN_REGIONS: CoinRegion[] = [
  {
    id: "us",
    name: "US",
    coins: [
      { id: "us-1c", name: "Penny", diameterMm: 19.05 },
      { id: "us-5c", name: "Nickel", diameterMm: 21.21 },
      { id: "us-10c", name: "Dime", diameterMm: 17.91 },
      { id: "us-25c", name: "Quarter", diameterMm: 24.26 },
      { id: "us-50c", name: "Half dollar", diameterMm: 30.61 },
      { id: "us-1", name: "Dollar", diameterMm: 26.49 },
    ],
  },
  {
    id: "euro",
    name: "Euro",
    coins: [
      { id: "euro-1c", name: "1 cent", diameterMm: 16.25 },
      { id: "euro-2c", name: "2 cent", diameterMm: 18.75 },
      { id: "euro-5c", name: "5 cent", diameterMm: 21.25 },
      { id: "euro-10c", name: "10 cent", diameterMm: 19.75 },
      { id: "euro-50c", name: "50 cent", diameterMm: 24.25 },
      { id: "euro-1", name: "€1", diameterMm: 23.25 },
      { id: "euro-2", name: "€2", diameterMm: 25.75 },
    ],
  },
  {
    id: "uk",
    name: "UK",
    coins: [
      { id: "uk-1p", name: "1p", diameterMm: 20.32 },
      { id: "uk-2p", name: "2p", diameterMm: 25.91 },
      { id: "uk-5p", name: "5p", diameterMm: 18 },
      { id: "uk-10p", name: "10p", diameterMm: 24.5 },
      { id: "uk-2", name: "£2", diameterMm: 28.4 },
    ],
  },
  {
    id: "canada",
    name: "Canada",
    coins: [
      { id: "canada-5c", name: "Nickel", diameterMm: 21.2 },
      { id: "canada-10c", name: "Dime", diameterMm: 18.03 },
      { id: "canada-25c", name: "Quarter", diameterMm: 23.88 },
      { id: "canada-50c", name: "50 cents", diameterMm: 27.13 },
      { id: "canada-2", name: "Toonie", diameterMm: 28 },
    ],
  },
  {
    id: "australia",
    name: "Australia",
    coins: [
      { id: "australia-5c", name: "5c", diameterMm: 19.41 },
      { id: "australia-10c", name: "10c", diameterMm: 23.6 },
      { id: "australia-20c", name: "20c", diameterMm: 28.65 },
      { id: "australia-1", name: "$1", diameterMm: 25 },
      { id: "australia-2", name: "$2", diameterMm: 20.5 },
    ],
  },
];
