// Usage: tsx dev/commands/checkExportSchemas.ts SCHEMA_DIRECTORY
// Exports sample data and validates it. The directory holds gpx.xsd, and kml22gx.xsd with the schemas that it imports.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { unzipSync } from "fflate";
import { validateXML, type XMLFileInfo } from "xmllint-wasm";

import type { ExportFormat } from "@/export/exportFormats";

import { createSimulatedPhone } from "../node/simulatedPhone";
import { zipTextFiles } from "../simulator/files/sampleFiles";

const SCHEMA_NAMES: Record<ExportFormat, string> = { gpx: "gpx.xsd", kmz: "kml22gx.xsd" };

/** Every optional element that the exporter writes, and the values that a schema is likeliest to refuse. */
const SAMPLE_GPX = `<gpx>
  <wpt lat="0.0000001" lon="180">
    <name>"A" &amp; &lt;B&gt;</name><desc>Bell &#7; ]]&gt; 🎣</desc><link href="bass.jpg"/><sym>Dock</sym>
  </wpt>
  <rte><rtept lat="-90" lon="-180"/><rtept lat="90" lon="0"><ele>-0.01</ele></rtept></rte>
  <trk><trkseg><trkpt lat="1" lon="1"/></trkseg><trkseg><trkpt lat="2" lon="2"/></trkseg></trk>
  <trk>
    <name>Timed</name><desc>Notes</desc><link href="bass.jpg"/>
    <trkseg>
      <trkpt lat="28" lon="-81"><ele>16.5</ele><time>2027-01-09T12:00:00.250Z</time><speed>1.5</speed></trkpt>
      <trkpt lat="28.1" lon="-81"/>
    </trkseg>
    <trkseg><trkpt lat="28.2" lon="-81"><time>2027-01-09T13:00:00Z</time></trkpt></trkseg>
  </trk>
</gpx>`;

async function checkExportSchemas(schemaDirectory: string | undefined): Promise<void> {
  if (!schemaDirectory) throw new RangeError("Usage: checkExportSchemas.ts SCHEMA_DIRECTORY");
  const readSchema = (fileName: string): XMLFileInfo => ({
    fileName,
    contents: readFileSync(path.join(schemaDirectory, fileName), "utf8"),
  });
  const schemaNames = readdirSync(schemaDirectory).filter((fileName) => fileName.endsWith(".xsd"));

  const { launchHeadless, files } = createSimulatedPhone();
  const { importer, exporter } = await launchHeadless();
  const bytes = zipTextFiles({ "sample.gpx": SAMPLE_GPX, "bass.jpg": "photo" });
  await importer.openUri(files.offerFile({ name: "sample.zip", bytes }, "ios"));
  await importer.importItems();
  const { status } = importer.state.get();
  if (status !== "done") throw new Error(`Import of the sample ended with status "${status}"`);

  for (const format of ["gpx", "kmz"] as const) {
    files.outputFiles.clear();
    await exporter.writeFiles(await exporter.planExport("everything"), format);
    const [output] = files.outputFiles.values();
    const contents = output && (format === "kmz" ? unzipSync(output.bytes)["doc.kml"] : output.bytes);
    if (!contents) throw new Error(`Export with format "${format}" wrote no document`);

    const { valid, rawOutput } = await validateXML({
      xml: { fileName: `export.${format}`, contents },
      schema: readSchema(SCHEMA_NAMES[format]),
      preload: schemaNames.filter((fileName) => fileName !== SCHEMA_NAMES[format]).map(readSchema),
    });
    console.log(rawOutput.trim());
    if (!valid) process.exitCode = 1;
  }
}

checkExportSchemas(process.argv[2]).catch((error) => {
  console.error(error);
  process.exitCode = 2;
});
