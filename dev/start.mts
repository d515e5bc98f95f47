import {createServer} from 'vite';

const preview = await createServer({configFile: 'dev/vite.config.mts'});
await preview.listen();
preview.printUrls();
