import { join } from 'node:path';
import sharp from 'sharp';
import { reportError } from '../commandLine';

const SOURCE_DIRECTORY = 'assets/icons/source';

interface Layer {
  source: string;
  /** Width of the centred drawing, as a fraction of the icon's. */
  scale: number;
}

interface Icon {
  path: string;
  size: number;
  layers: Layer[];
}

/** Android shows at least the central 66 dp of an adaptive icon's 108. */
const ADAPTIVE_SCALE = 0.59;
/** A maskable web icon keeps at least its central 80%. */
const MASKABLE_SCALE = 0.78;
const MONOCHROME_SCALE = 0.48;
const TILE_SCALE = 0.9;

const WALNUT_LAYER: Layer = { source: 'walnut.svg', scale: 1 };
const createMeterLayer = (scale: number): Layer => ({ source: 'meter.svg', scale });
const TILE_LAYERS = [WALNUT_LAYER, createMeterLayer(TILE_SCALE)];

const ICONS: Icon[] = [
  { path: 'assets/icons/icon.png', size: 1024, layers: TILE_LAYERS },
  { path: 'assets/icons/splash.png', size: 768, layers: [createMeterLayer(1)] },
  { path: 'assets/icons/adaptive-background.png', size: 432, layers: [WALNUT_LAYER] },
  {
    path: 'assets/icons/adaptive-foreground.png',
    size: 432,
    layers: [createMeterLayer(ADAPTIVE_SCALE)],
  },
  {
    path: 'assets/icons/adaptive-monochrome.png',
    size: 432,
    layers: [{ source: 'monochrome.svg', scale: MONOCHROME_SCALE }],
  },
  { path: 'public/icons/favicon.png', size: 64, layers: [{ source: 'favicon.svg', scale: 1 }] },
  { path: 'public/icons/apple-touch-icon.png', size: 180, layers: TILE_LAYERS },
  { path: 'public/icons/icon-192.png', size: 192, layers: [createMeterLayer(1)] },
  { path: 'public/icons/icon-512.png', size: 512, layers: [createMeterLayer(1)] },
  {
    path: 'public/icons/maskable-512.png',
    size: 512,
    layers: [WALNUT_LAYER, createMeterLayer(MASKABLE_SCALE)],
  },
];

function renderLayer({ source, scale }: Layer, iconSize: number): Promise<Buffer> {
  // An even width centres on whole pixels.
  const width = 2 * Math.round((iconSize * scale) / 2);
  return sharp(join(SOURCE_DIRECTORY, source)).resize(width).toBuffer();
}

async function renderIcons(): Promise<void> {
  for (const { path, size, layers } of ICONS) {
    const images = await Promise.all(layers.map((layer) => renderLayer(layer, size)));
    await sharp({ create: { width: size, height: size, channels: 4, background: 'transparent' } })
      .composite(images.map((input) => ({ input })))
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path);
    console.log(path);
  }
}

renderIcons().catch(reportError);
