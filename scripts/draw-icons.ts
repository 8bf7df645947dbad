// Redraws every icon from assets/images/mark.svg, and the pictures in Android's widget picker.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { light } from '@/constants/palette';

import { chromiumPath } from './chromium';

const svg = readFileSync('assets/images/mark.svg', 'base64');

function mark(scale: number, style = ''): string {
  return `<div style="height:100vh;${style}">
    <img src="data:image/svg+xml;base64,${svg}" style="display:block;width:100%;scale:${scale}"></div>`;
}

function face(weight: number, name: string): string {
  const file = `node_modules/@expo-google-fonts/figtree/${weight}${name}/Figtree_${weight}${name}.ttf`;
  return `@font-face{font-family:Figtree;font-weight:${weight};
    src:url(data:font/ttf;base64,${readFileSync(file, 'base64')})}`;
}

function widgetPreview(instruction = ''): string {
  const well = `<div style="padding:9px;border-radius:12px;font-size:14px;background:${light.inset}">${instruction}</div>`;
  return `<style>${face(400, 'Regular')}${face(700, 'Bold')}${face(800, 'ExtraBold')}</style>
    <div style="zoom:2;box-sizing:border-box;height:100%;display:grid;align-content:space-between;padding:14px;
      border-radius:20px;font:12px Figtree;color:${light.body};background:${light.card}">
      <b style="font-size:15px"><div style="font-size:11px;color:${light.accentText}">TODAY</div>Baby blanket</b>
      <div><div style="font:800 34px Figtree;color:${light.accentText}">Row 45</div>Repeat 11 of 30</div>
      <div style="display:flex;align-items:center;gap:8px">
        <div style="flex:1;border-radius:4px;background:${light.inset}">
          <div style="width:38%;height:8px;border-radius:4px;background:${light.accent}"></div>
        </div><b>38%</b>
      </div>${instruction && well}
    </div>`;
}

const square = `background:${light.accent}`;
const rounded = `${square};border-radius:22.5%`;

// A launcher may mask an adaptive icon down to a circle of 61% of its width, and a maskable one to 80%.
const pictures: [path: string, html: string, width: number, height?: number][] = [
  ['assets/images/icon.png', mark(1, square), 1024],
  ['assets/images/adaptive-icon.png', mark(0.64), 512],
  ['assets/images/monochrome-icon.png', mark(0.64, 'filter:brightness(0)'), 512],
  ['assets/images/splash.png', mark(0.92, `${square};border-radius:50%`), 640],
  ['assets/images/favicon.png', mark(1.16, rounded), 48],
  ['assets/images/widget-small.png', widgetPreview(), 320],
  ['assets/images/widget-medium.png', widgetPreview('Ch 3, turn. Shell in each ch-1 space.'), 640, 380],
  ['public/icons/icon-192.png', mark(1, rounded), 192],
  ['public/icons/icon-512.png', mark(1, rounded), 512],
  ['public/icons/maskable-512.png', mark(0.86, square), 512],
  ['public/icons/apple-touch-icon.png', mark(1, square), 180],
];

async function draw(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath, args: ['--disable-lcd-text'] });
  const page = await browser.newPage();
  for (const [path, html, width, height = width] of pictures) {
    await page.setViewportSize({ width, height });
    await page.setContent(`<!doctype html><body style="margin:0;height:100vh">${html}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void draw();
