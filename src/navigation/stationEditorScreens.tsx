import { Stack } from './routes';

export const stationEditorScreens = <Stack.Group>{null}</Stack.Group>;
