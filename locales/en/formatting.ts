export const FORMATTING_MESSAGES = {
  kilobytes: "{{size}} KB",
  megabytes: "{{size}} MB",
  gigabytes: "{{size}} GB",
  partnerTime: "{{time}} for {{name}}",
  partnerDayAndTime: "{{weekday}} {{time}} for {{name}}",
  minutesAgo_one: "{{count}} min ago",
  minutesAgo_other: "{{count}} min ago",
  todayAt: "Today, {{time}}",
  yesterdayAt: "Yesterday, {{time}}",
  dayAt: "{{day}}, {{time}}",

  justNow: "Just now",
} as const;
