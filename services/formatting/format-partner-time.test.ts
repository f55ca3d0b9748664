import { formatPartnerTime } from "./format-partner-time";
import { formatTimeOfDay } from "./format-time";

function formatAt(instant: string, ownTimeZone: string, partnerTimeZone: string, utcOffsetMinutes = 0) {
  const partner = { id: "partner", displayName: "Noah", timeZone: partnerTimeZone, utcOffsetMinutes };
  return formatPartnerTime(partner, { now: new Date(instant), timeZone: ownTimeZone });
}

function formatExpected(hour: number, minute = 0) {
  return `${formatTimeOfDay({ date: "2027-01-01", hour, minute })} for Noah`;
}

describe("formatPartnerTime", () => {
  it("is null when differently named zones have the same time", () => {
    expect(formatAt("2027-01-07T12:00:00Z", "Europe/Paris", "Europe/Berlin")).toBeNull();
  });

  it("adds the weekday only when the dates differ", () => {
    expect(formatAt("2027-01-07T12:00:00Z", "UTC", "Asia/Tokyo")).toBe(formatExpected(21));
    expect(formatAt("2027-01-07T22:00:00Z", "UTC", "Asia/Tokyo")).toBe(`Fri ${formatExpected(7)}`);
  });

  it("follows daylight saving while the server's offset is stale", () => {
    expect(formatAt("2027-03-14T08:59:00Z", "America/Phoenix", "America/Denver", -420)).toBeNull();
    expect(formatAt("2027-03-14T09:00:00Z", "America/Phoenix", "America/Denver", -420)).toBe(formatExpected(3));
  });

  it("uses the server's offset for a zone that the device lacks", () => {
    expect(formatAt("2027-01-07T12:00:00Z", "UTC", "Asia/Unknown", 345)).toBe(formatExpected(17, 45));
  });
});
