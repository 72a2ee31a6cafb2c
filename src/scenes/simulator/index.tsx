import {ScrollView, View} from 'react-native';
import {FormScrollView} from '@/components/FormScrollView';
import {ToastHost} from '@/context/ToastContext';
import {ActionBar} from './action-bar';
import {ChartPanel} from './chart-panel';
import {ClubRow} from './club-row';
import {SimulatorHeader} from './header';
import {ImpactPanel} from './impact-panel';
import {LaunchPanel} from './launch-panel';
import {CurrentResultCard} from './result-card';
import {ResultAnnouncer} from './ResultAnnouncer';
import {ShareCard} from './share-card';
import {styles} from './styles';
import {useSimulatorViewModel} from './useSimulatorViewModel';

const PANEL_GAP = <View style={styles.panelGap} />;

/** Lays out the parts. Each part reads the store itself, so a change re-renders only the parts that show it. */
export function SimulatorScene() {
  const {
    isTablet,
    chartSize,
    outputPanelWidth,
    inputPanelWidth,
    isImpactPanelStacked,
    isClubRowFirst,
    fontScale,
    keyboardHeight,
    loadCount,
    topInset,
    shareFlow,
  } = useSimulatorViewModel();
  const resultCard = (
    <CurrentResultCard textWidth={outputPanelWidth / fontScale} />
  );

  return (
    <View style={styles.scene}>
      {shareFlow.isSharing && (
        <ShareCard
          onReady={shareFlow.onCardReady}
          onError={shareFlow.onCardError}
        />
      )}
      <View
        collapsable={false}
        style={[styles.content, {paddingTop: topInset}]}>
        <SimulatorHeader />
        <View style={[styles.body, isTablet && styles.tabletBody]}>
          <View style={[styles.outputs, {width: outputPanelWidth}]}>
            {chartSize && <ChartPanel size={chartSize} />}
            {isTablet && (
              <ScrollView alwaysBounceVertical={false}>{resultCard}</ScrollView>
            )}
          </View>
          <FormScrollView
            keyboardHeight={keyboardHeight}
            scrollResetKey={loadCount}
            contentStyle={styles.inputs}>
            {!isTablet && <View style={styles.inset}>{resultCard}</View>}
            {isClubRowFirst ? <ClubRow /> : PANEL_GAP}
            <View style={styles.inset}>
              <ImpactPanel
                width={inputPanelWidth}
                isStacked={isImpactPanelStacked}
              />
            </View>
            {isClubRowFirst ? PANEL_GAP : <ClubRow />}
            <View style={styles.inset}>
              <LaunchPanel />
            </View>
          </FormScrollView>
        </View>
        <ResultAnnouncer />
        <ToastHost />
        <ActionBar
          isSharing={shareFlow.isSharing}
          onShare={shareFlow.onShare}
        />
      </View>
    </View>
  );
}
