import type { CalendarDate } from "@lovesprig/core";

export const SEASONS = ["winter", "spring", "summer", "autumn"] as const;
export type Season = (typeof SEASONS)[number];

const SOUTHERN_ZONE_PREFIXES = ["America/Argentina/", "Antarctica/", "Australia/", "Brazil/", "Chile/", "NZ"];

/** The other zones with a negative latitude in the IANA database's `zone.tab`, and their former names. */
const SOUTHERN_LOCATIONS_BY_AREA = {
  Africa: `Blantyre Brazzaville Bujumbura Dar_es_Salaam Gaborone Harare Johannesburg Kigali Kinshasa Luanda Lubumbashi
    Lusaka Maputo Maseru Mbabane Nairobi Windhoek`,
  America: `Araguaina Asuncion Bahia Belem Buenos_Aires Campo_Grande Catamarca Cordoba Coyhaique Cuiaba Eirunepe
    Fortaleza Guayaquil Jujuy La_Paz Lima Maceio Manaus Mendoza Montevideo Noronha Porto_Acre Porto_Velho Punta_Arenas
    Recife Rio_Branco Rosario Santarem Santiago Sao_Paulo`,
  Asia: "Dili Jakarta Jayapura Makassar Pontianak Ujung_Pandang",
  Atlantic: "South_Georgia St_Helena Stanley",
  Indian: "Antananarivo Chagos Christmas Cocos Comoro Kerguelen Mahe Mauritius Mayotte Reunion",
  Pacific: `Apia Auckland Bougainville Chatham Easter Efate Enderbury Fakaofo Fiji Funafuti Galapagos Gambier
    Guadalcanal Kanton Marquesas Nauru Niue Norfolk Noumea Pago_Pago Pitcairn Port_Moresby Rarotonga Samoa Tahiti
    Tongatapu Wallis`,
};

const SOUTHERN_ZONES = new Set(
  Object.entries(SOUTHERN_LOCATIONS_BY_AREA).flatMap(([area, locations]) =>
    locations.split(/\s+/).map((location) => `${area}/${location}`),
  ),
);

function isSouthernZone(timeZone: string): boolean {
  return SOUTHERN_ZONES.has(timeZone) || SOUTHERN_ZONE_PREFIXES.some((prefix) => timeZone.startsWith(prefix));
}

/** Returns the meteorological season, which changes on the first of March, June, September and December. */
export function getSeason(date: CalendarDate, timeZone: string): Season {
  const month = Number(date.slice(5, 7)) + (isSouthernZone(timeZone) ? 6 : 0);
  return SEASONS[Math.floor(month / 3) % SEASONS.length] ?? "summer";
}
