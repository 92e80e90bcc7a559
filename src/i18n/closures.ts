export const closureText = {
  running: (endTime: string) => `Closed until ${endTime}`,
  coming: (startTime: string, endTime: string) => `Closed from ${startTime} until ${endTime}`,
  comingWholeDay: (date: string) => `Closed all day on ${date}`,
};
