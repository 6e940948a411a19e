import { createElement, type ComponentType } from 'react';
import { useBack } from '../hooks/use-back';
import { NotDownloaded } from '../screens/app/NotDownloaded';
import { usePart, type Parts } from './use-part';

/** Stands for a screen of a part that a browser may have yet to download. */
export function screenOf<Name extends keyof Parts>(
  name: Name,
  screen: keyof Parts[Name] & `${string}Screen`,
): ComponentType {
  return function ScreenOfPart(props) {
    const part = usePart(name, true);
    const back = useBack();
    if (part === 'loading' || part === 'failed') return <NotDownloaded why={part} back={back} />;
    return createElement(part[screen] as ComponentType, props);
  };
}
