import { earliestMomentOf, momentOf, orderShownBy, readDate } from "./dates";

function shown(text, order?) {
  const date = readDate(text, order);
  return date && [new Date(date.clock).toISOString().replace(/(\.000)?Z/, ""), date.offset];
}

test.each([
  "Added on Thursday, August 22, 2024 6:10:53 PM",
  "Added on Thursday, August 22, 2024 6:10:53\u202fPM",
  "Added on Thursday, 22 August 2024 18:10:53",
  "Hinzugefügt am Donnerstag, 22. August 2024 18:10:53",
  "Ajouté le jeudi 22 août 2024 18:10:53",
  "Añadido el jueves, 22 de agosto de 2024 6:10:53 p. m.",
  "Aggiunto in data giovedì 22 agosto 2024 18:10:53",
  "Adicionado: quinta-feira, 22 de agosto de 2024 18:10:53",
  "Toegevoegd op donderdag 22 augustus 2024 18:10:53",
  "Добавлено: четверг, 22 августа 2024 г. в 18:10:53",
  "作成日: 2024年8月22日木曜日 18:10:53",
  "添加于 2024年8月22日星期四 下午6:10:53",
  "添加于2024年8月22日星期四 下午06:10:53",
  "2024-08-22T18:10:53",
  "2024/8/22 18:10:53",
  "22/08/2024 18:10:53",
  "8/22/24 6:10:53 pm",
  "22.08.2024 18:10:53",
  "22-Aug-24 18:10:53",
])("%s is local time", (text) => {
  expect(shown(text)).toEqual(["2024-08-22T18:10:53", null]);
});

test.each([
  ["添加于 2024年8月22日星期四 上午12:24:00", "2024-08-22T00:24:00", null],
  ["添加于 2024年8月22日星期四 下午12:24:00", "2024-08-22T12:24:00", null],
  ["Hinzugefügt am Montag, 4. März 2024 12:24:00", "2024-03-04T12:24:00", null],
  ["Added on Sunday, September 05, 2021, 12:39 AM", "2021-09-05T00:39:00", null],
  ["am Sonntag, 27. September 2020 4.46 Uhr GMT+07:29", "2020-09-27T04:46:00", 449],
  ["terça-feira, 3 de março de 2015 23h32min06s GMT-03:00", "2015-03-03T23:32:06", -180],
  ["Monday, 3 December 12 19:42:30 Greenwich Mean Time", "2012-12-03T19:42:30", 0],
  ["2024-03-04 07:30:00.964038+00:00", "2024-03-04T07:30:00.964", 0],
  ["2024-03-04T07:30:00Z", "2024-03-04T07:30:00", 0],
  ["3/14/24 3 PM", "2024-03-14T15:00:00", null],
  ["2024年3月4日 下午3点", "2024-03-04T15:00:00", null],
  ["2024. 3. 4 오후 3:05:00", "2024-03-04T15:05:00", null],
  ["8/28/63", "1963-08-28T00:00:00", null],
  ["March 2024", "2024-03-01T00:00:00", null],
  ["2024年3月", "2024-03-01T00:00:00", null],
  ["10:30 Mar 05, 2024", "2024-03-05T10:30:00", null],
  ["10.30 Mar 05, 2024", "2024-03-05T10:30:00", null],
  ["Tue Mar 05 10:30:00 +0000 2024", "2024-03-05T10:30:00", 0],
  ["20240304", "2024-03-04T00:00:00", null],
  ["45355.3125", "2024-03-04T07:30:00", null],
  ["1709537400", "2024-03-04T07:30:00", 0],
])("%s", (text, clock, offset) => {
  expect(shown(text)).toEqual([clock, offset]);
});

test.each(["en", "de", "fr", "es", "it", "pt", "nl", "ru"])("every month in %s", (language) => {
  const format = new Intl.DateTimeFormat(language, { dateStyle: "full", timeZone: "UTC" });
  for (let month = 0; month < 12; month++) {
    const clock = Date.UTC(2024, month, 5);
    expect(readDate(format.format(clock))).toEqual({ clock, offset: null });
  }
});

test.each(["", "soon", "2019", "2024-02-30", "2024-13-01", "5 Smarch 2024", "2024-03-04 25:00"])(
  "“%s” is no date",
  (text) => expect(readDate(text)).toBeNull(),
);

test("the order is taken only where the numbers allow both", () => {
  expect(shown("04/03/2024", "day-first")[0]).toBe("2024-03-04T00:00:00");
  expect(shown("04/03/2024", "month-first")[0]).toBe("2024-04-03T00:00:00");
  expect(shown("25/03/2024", "month-first")[0]).toBe("2024-03-25T00:00:00");
  expect(["4/3/24", "3/3/24", "25.3.2024", "3/25/2024", "2024-04-03"].map(orderShownBy)).toEqual([
    "either",
    null,
    "day-first",
    "month-first",
    null,
  ]);
});

test("a date with no zone is local, and its stamp is never later than that", () => {
  const date = readDate("2024-08-22 18:10:53");
  expect(momentOf(date)).toBe(new Date(2024, 7, 22, 18, 10, 53).getTime());
  expect(earliestMomentOf(date)).toBe(Date.parse("2024-08-22T18:10:53+14:00"));
});
