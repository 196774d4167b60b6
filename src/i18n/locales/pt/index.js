import attributes from './attributes.json';
import bpmn from './bpmn.json';
import canvas from './canvas.json';
import common from './common.json';
import editor from './editor.json';
import exchange from './exchange.json';
import exports from './exports.json';
import flows from './flows.json';
import icons from './icons.json';
import imports from './imports.json';
import inspector from './inspector.json';
import languages from './languages.json';
import library from './library.json';
import outline from './outline.json';
import presentation from './presentation.json';
import project from './project.json';
import search from './search.json';
import settings from './settings.json';
import startup from './startup.json';
import structures from './structures.json';
import wizard from './wizard.json';

export default {
  attributes,
  bpmn,
  canvas,
  common,
  editor,
  exchange,
  exports,
  flows,
  icons,
  imports,
  inspector,
  languages,
  library,
  outline,
  presentation,
  project,
  search,
  settings,
  startup,
  structures,
  wizard,
};
