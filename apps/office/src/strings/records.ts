export const records = {
  when: 'When',
  who: 'Who',
  what: 'What',
  message: 'Message',
  feedbackAbout: 'What drivers and transporters have sent from the app, newest first.',
  noFeedback: 'No feedback yet.',
  driverOf: (bus: string): string => `Driver of Bus ${bus}`,
  logAbout: "Who changed or downloaded what, newest first. It holds no child's name.",
  noLog: 'Nothing has been changed or downloaded yet.',
  officeKey: 'A command or program',
  student: (id: string): string => `student id ${id}`,
};
