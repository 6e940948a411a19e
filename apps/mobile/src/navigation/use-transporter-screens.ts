import * as screens from './transporter-screens';

export type TransporterScreens = typeof screens;

/** A phone has every screen in its bundle. A browser downloads these once they are `wanted`. */
export const useTransporterScreens: (
  wanted: boolean,
) => TransporterScreens | 'loading' | 'failed' = () => screens;
