import { getSeason } from "./seasons";

const DATES = ["2028-02-29", "2028-03-01", "2028-05-31", "2028-06-01", "2028-09-01", "2028-11-30", "2028-12-01"];

it.each(["Europe/London", "America/Bahia_Banderas", "Pacific/Honolulu", "Indian/Maldives", "UTC"])(
  "gives %s the northern seasons",
  (timeZone) => {
    expect(DATES.map((date) => getSeason(date, timeZone)).join(" ")).toBe(
      "winter spring spring summer autumn autumn winter",
    );
  },
);

it.each([
  "Australia/Perth",
  "America/Sao_Paulo",
  "America/Buenos_Aires",
  "America/Argentina/Salta",
  "Africa/Johannesburg",
  "Pacific/Auckland",
])("gives %s the southern seasons", (timeZone) => {
  expect(DATES.map((date) => getSeason(date, timeZone)).join(" ")).toBe(
    "summer autumn autumn winter spring spring summer",
  );
});
