import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../design-system';
import { WriteWithAiSheet } from '../ai/WriteWithAiSheet';
import { createTextLayer } from '../document/factories';
import { findLayer } from '../document/operations';
import { findFreePosition } from '../document/queries';
import { ExportSheet } from '../export/ExportSheet';
import { ExportStage } from '../export/ExportStage';
import { useStoryExport } from '../export/useStoryExport';
import { BACKGROUNDS, getDefaultInkColor, INK_COLORS } from '../renderer/palette';
import { CanvasStage } from './canvas/CanvasStage';
import { LayerCanvas } from './canvas/LayerCanvas';
import { PenSurface } from './canvas/PenSurface';
import { BottomPanel, StoryPanel, SwatchPanel } from './controls/BottomPanel';
import { CanvasHint, LayerToolbar, SyncStatusPill } from './controls/CanvasPills';
import { FrameStrip } from './controls/FrameStrip';
import { PenWidthSlider } from './controls/PenWidthSlider';
import { TopBar } from './controls/TopBar';
import { editorColors } from './editorColors';
import { FrameMenuSheet } from './FrameMenuSheet';
import { useGestureFeedback } from './gestures/useGestureFeedback';
import { PhotoAccessSheet } from './photoAccess';
import { StickerSheet } from './StickerSheet';
import { TextTool, TextToolScrim } from './TextTool';
import { useEditorTool } from './useEditorTool';
import { useFrameActions } from './useFrameActions';
import { useFrameHistory } from './useFrameHistory';
import { useLayerActions } from './useLayerActions';
import { usePhotoImport } from './usePhotoImport';

const DEFAULT_PEN_WIDTH = 14;
const MAX_PHOTOS_PER_IMPORT = 6;

export function StoryEditor({ story, syncStatus, remoteUpdateCount, saveFrames, onBack }) {
  const { frames } = story;
  const [canvasWidth, setCanvasWidth] = useState(0);
  const [selectedLayerId, selectLayer] = useState(null);
  const [sheetName, setSheetName] = useState(null);
  const [penColor, setPenColor] = useState(null);
  const [penWidth, setPenWidth] = useState(DEFAULT_PEN_WIDTH);

  const feedback = useGestureFeedback();
  const history = useFrameHistory({ frames, saveFrames, remoteUpdateCount });
  const frame = history.activeFrame;
  const frameActions = useFrameActions(frames, history);
  const layerActions = useLayerActions(history.editFrames, selectLayer);
  const { tool, openTool, openTextTool, setTextLayer, closeTool } = useEditorTool();
  const storyExport = useStoryExport(story);
  const { importPhotos, isImporting } = usePhotoImport({
    onImport: (photos) => layerActions.addPhotos(frame.id, photos),
    onAccessDenied: () => setSheetName('photoAccess'),
  });

  const pen = { color: penColor ?? getDefaultInkColor(frame), width: penWidth };
  const selectedLayer = tool ? undefined : findLayer(frame, selectedLayerId);
  const openFrameMenu = useCallback(() => setSheetName('frameMenu'), []);
  const getSheetProps = (name) => ({
    isOpen: sheetName === name,
    onClose: () => setSheetName(null),
  });

  const handleLayerPress = useCallback(
    (layer) => {
      if (layer.kind === 'text') {
        selectLayer(layer.id);
        openTextTool(layer);
      } else {
        selectLayer((currentId) => (currentId === layer.id ? null : layer.id));
      }
    },
    [openTextTool],
  );

  function addText() {
    const payload = { text: '', color: getDefaultInkColor(frame) };
    openTextTool(createTextLayer(payload, findFreePosition(frame)));
  }

  function saveText(layer) {
    setTextLayer(layer);
    layerActions.saveText(layer, tool.sessionId);
    selectLayer(layer.id);
  }

  function shareFrame() {
    setSheetName('export');
    storyExport.shareFrame(frame, () => setSheetName(null));
  }

  const tools = [
    { icon: 'format-text', label: 'Add text', onPress: addText },
    { icon: 'sticker-emoji', label: 'Add sticker', onPress: () => setSheetName('stickers') },
    {
      icon: 'image-outline',
      label: 'Add photo',
      disabled: isImporting,
      onPress: () => importPhotos(MAX_PHOTOS_PER_IMPORT),
    },
    { icon: 'draw', label: 'Draw', onPress: () => openTool('pen') },
    { icon: 'palette-outline', label: 'Change background', onPress: () => openTool('background') },
  ];

  const overlay = canvasWidth > 0 && tool?.name !== 'text' && (
    <>
      <TopBar
        canvasWidth={canvasWidth}
        feedback={feedback}
        tools={tools}
        isToolOpen={tool !== null}
        onBack={onBack}
        onDone={closeTool}
      />
      {tool?.name === 'pen' && (
        <PenWidthSlider width={penWidth} feedback={feedback} onChange={setPenWidth} />
      )}
      {!tool && <CanvasHint frame={frame} isImporting={isImporting} />}
      {selectedLayer ? (
        <LayerToolbar
          frame={frame}
          layer={selectedLayer}
          layerActions={layerActions}
          feedback={feedback}
        />
      ) : (
        <SyncStatusPill syncStatus={syncStatus} feedback={feedback} />
      )}
    </>
  );

  return (
    <View style={styles.editor}>
      <ExportStage request={storyExport.captureRequest} />
      <Screen style={styles.screen} aria-hidden={tool?.name === 'text'}>
        <CanvasStage overlay={overlay} onCanvasWidthChange={setCanvasWidth}>
          {canvasWidth > 0 && (
            <LayerCanvas
              key={frame.id}
              frame={frame}
              width={canvasWidth}
              selectedLayerId={selectedLayer?.id ?? null}
              hiddenLayerId={tool?.layer?.id}
              feedback={feedback}
              onLayerPress={handleLayerPress}
              onBackgroundPress={() => (selectedLayer ? selectLayer(null) : addText())}
              onTransform={layerActions.transformLayer}
              onDelete={layerActions.deleteLayer}
            />
          )}
          {tool?.name === 'pen' && (
            <PenSurface
              width={canvasWidth}
              pen={pen}
              feedback={feedback}
              onStroke={(stroke) => layerActions.addStroke(tool.sessionId, stroke)}
            />
          )}
          {tool?.name === 'text' && <TextToolScrim payload={tool.layer.payload} />}
        </CanvasStage>

        <BottomPanel>
          {tool?.name === 'pen' && (
            <SwatchPanel
              label="Pen colour"
              history={history}
              swatches={INK_COLORS}
              value={pen.color}
              onChange={setPenColor}
            />
          )}
          {tool?.name === 'background' && (
            <SwatchPanel
              label="Background"
              history={history}
              swatches={BACKGROUNDS}
              value={frame.background}
              onChange={layerActions.setBackground}
            />
          )}
          {!tool && (
            <StoryPanel
              history={history}
              onWriteWithAi={() => setSheetName('ai')}
              onExport={() => setSheetName('export')}
              onShare={shareFrame}
            >
              <FrameStrip
                frames={frames}
                activeFrame={frame}
                onSelect={history.selectFrame}
                onOpenMenu={openFrameMenu}
                onMove={frameActions.moveFrame}
                onAdd={frameActions.addFrame}
              />
            </StoryPanel>
          )}
        </BottomPanel>
      </Screen>

      {tool?.name === 'text' && (
        <TextTool
          layer={tool.layer}
          canvasWidth={canvasWidth}
          onChange={saveText}
          onDone={closeTool}
        />
      )}

      <StickerSheet
        {...getSheetProps('stickers')}
        onSelect={(stickerId) => layerActions.addSticker(stickerId, findFreePosition(frame))}
      />
      <FrameMenuSheet
        {...getSheetProps('frameMenu')}
        frame={frame}
        frameCount={frames.length}
        frameActions={frameActions}
      />
      <PhotoAccessSheet {...getSheetProps('photoAccess')} />
      <ExportSheet
        {...getSheetProps('export')}
        frames={frames}
        activeFrame={frame}
        storyExport={storyExport}
      />
      <WriteWithAiSheet
        {...getSheetProps('ai')}
        frames={frames}
        onWritten={frameActions.appendFrames}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, overflow: 'hidden' },
  screen: { backgroundColor: editorColors.background },
});
