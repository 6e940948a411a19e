export const transporter = {} as const;
