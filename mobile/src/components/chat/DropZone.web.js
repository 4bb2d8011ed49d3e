import { useState } from 'react';
import { useColors } from '@/theme';

const FILL = { flex: 1, minHeight: 0, display: 'flex', flexDirection: 'column', outlineOffset: -4 };

const holdsFiles = (event) => event.dataTransfer.types.includes('Files');

/** Calls `onDrop({ name, size, bytes() })` for each file that is dropped on it. */
export function DropZone({ onDrop, children }) {
  const { accent } = useColors();
  const [isOver, setIsOver] = useState(false);

  function hover(event) {
    if (!holdsFiles(event)) return;
    event.preventDefault();
    setIsOver(true);
  }

  function drop(event) {
    if (!holdsFiles(event)) return;
    event.preventDefault();
    setIsOver(false);
    for (const file of event.dataTransfer.files) {
      const bytes = async () => new Uint8Array(await file.arrayBuffer());
      onDrop({ name: file.name, size: file.size, bytes });
    }
  }

  return (
    <div
      onDragOver={hover}
      onDragLeave={() => setIsOver(false)}
      onDrop={drop}
      style={{ ...FILL, outline: isOver ? `2px dashed ${accent}` : 'none' }}
    >
      {children}
    </div>
  );
}
