import {type FC, type PointerEvent, useImperativeHandle, useRef} from 'react';
import type {SignatureCanvasProps} from '../../../src/device/views';

const STROKE_WIDTH = 3;

const FakeSignatureCanvas: FC<SignatureCanvasProps> = ({
  ref,
  inkColor,
  onChange,
}) => {
  const canvas = useRef<HTMLCanvasElement>(null);
  const hasStrokes = useRef(false);

  useImperativeHandle(ref, () => ({
    clearStrokes() {
      canvas.current?.getContext('2d')?.reset();
      hasStrokes.current = false;
    },
  }));

  const extendStroke = ({
    currentTarget,
    nativeEvent,
    buttons,
  }: PointerEvent<HTMLCanvasElement>): void => {
    const context = currentTarget.getContext('2d');
    if (context && buttons) {
      Object.assign(context, {
        strokeStyle: inkColor,
        lineWidth: STROKE_WIDTH,
        lineCap: 'round',
        lineJoin: 'round',
      });
      context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
      context.stroke();
    }
  };

  const startStroke = (event: PointerEvent<HTMLCanvasElement>): void => {
    const {currentTarget, nativeEvent, pointerId} = event;
    if (!hasStrokes.current) {
      Object.assign(currentTarget, {
        width: currentTarget.clientWidth,
        height: currentTarget.clientHeight,
      });
      hasStrokes.current = true;
    }
    currentTarget.setPointerCapture(pointerId);
    const context = currentTarget.getContext('2d');
    context?.beginPath();
    // The offset gives a tap a length, so that it leaves a dot.
    context?.moveTo(nativeEvent.offsetX - 0.1, nativeEvent.offsetY);
    extendStroke(event);
  };

  return (
    <canvas
      ref={canvas}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={({currentTarget}) => onChange(currentTarget.toDataURL())}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        touchAction: 'none',
      }}
    />
  );
};

export default FakeSignatureCanvas;
