import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { renderAndroidWidget } from '@/widgets/androidWidget';
import { buildWidgetContent, WIDGET_NAME } from '@/widgets/content';

import type { WidgetBridge, WidgetState } from '../widgetBridge';
import { updateCountdownNotification } from './countdownNotification';

export function createAndroidWidgetBridge(): WidgetBridge {
  // A widget task can start the process, and then waits for the state that launch restores.
  let resolveFirstState: (state: WidgetState) => void;
  let latestState = new Promise<WidgetState>((resolve) => {
    resolveFirstState = resolve;
  });

  registerWidgetTaskHandler(async ({ renderWidget }) => {
    renderWidget(renderAndroidWidget(buildWidgetContent(await latestState, Date.now())));
  });

  return {
    async update(state) {
      resolveFirstState(state);
      latestState = Promise.resolve(state);
      const widget = renderAndroidWidget(buildWidgetContent(state, Date.now()));
      await Promise.all([
        updateCountdownNotification(state.trip),
        requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => widget }),
      ]);
    },
  };
}
