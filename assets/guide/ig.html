<section>
  <h1>Nnọọ</h1>
  <p>Leafkeep bụ ụlọ maka akwụkwọ ndị i nweburu. Ọ dịghị akaụntụ ị ga-emepe. Akwụkwọ gị, ndetu gị na ebe ị gụruru na-anọ na ngwaọrụ a.</p>
  <p>Ntuziaka a bụ akwụkwọ dị ka ndị ọzọ, ya mere ị nwere ike iji ya mụọ aka. Metụ akụkụ aka nri nke ibe a aka, ma ọ bụ dọrọ ya gaa n’aka ekpe, ka ị gaa n’ihu.</p>
</section>
<section>
  <h1>Itinye akwụkwọ gị</h1>
  <p>N’ọbá akwụkwọ, pịa <b>Bubata</b> (+) ma họrọ otu faịlụ ma ọ bụ ọtụtụ narị. Leafkeep na-agụ EPUB na PDF, na-agbanwekwa MOBI, AZW3, FB2, DOCX, ODT, RTF, TXT na CBZ. Agaghị emepeli akwụkwọ ụlọ ahịa ma ọ bụ okwuntughe kpọchiri.</p>
  <p>Pịa mkpuchi akwụkwọ ma jide ya ka ị gbanwee aha ya, tinye ya na nchịkọta, ma ọ bụ zigara ya ekwentị dị nso. <b>Chọpụta</b> nwere ihe dị ka puku akwụkwọ ochie abụọ n’efu.</p>
</section>
<section>
  <h1>Ịtụgharị ibe</h1>
  <p>Were ibe akwụkwọ dị ka akụkụ atọ. Nke aka nri na-aga n’ihu, nke aka ekpe na-alaghachi azụ. Nke etiti na-egosi ngwá ọrụ: <b>Ọdịnaya</b>, ọchụchọ na ihe ndọrọ maka ịga ebe dị anya.</p>
  <p><b>Ọdịdị</b> na-agbanwe agba, ụdị mkpụrụedemede na nha ya. Ọ dịghị mkpa ka i chekwaa ebe ị gụruru; ọ na-echekwa onwe ya.</p>
</section>
<section>
  <h1>Ịka akara na ịchọ okwu</h1>
  <p>Pịa otu okwu ma jide ya, dọrọzie aka njide ya. Họrọ agba iji kaa ya akara, tinye ndetu, chọọ ihe okwu ahụ pụtara, ma ọ bụ mee kaadị okwu.</p>
  <p>Onye enyemaka na-achọta akụkụ akwụkwọ na-aza ajụjụ gị, na-enweghị ịntanetị. Ọ bụrụ na i nwere igodo nke gị, ọ nwere ike ịjụ AI dị n’èzí, ma buru ụzọ gosi gị ihe a ga-eziga.</p>
</section>
<section>
  <h1>Ige ntị na ịsụgharị</h1>
  <p>Akara ekweisi dị na ngwá ọrụ na-agụpụta akwụkwọ ahụ n’olu, ọbụna ma ihuenyo kpọchie. Olu ngwaọrụ gị na-arụ ọrụ ozugbo, ị nwekwara ike ibudata olu ndị ọzọ na <b>Ntọala</b>.</p>
  <p><b>Tụgharịa</b>, dị na menu akwụkwọ, na-ebudata ụdị ntụgharị otu ugboro, wee rụọ ọrụ na-enweghị ịntanetị. Gụọ nke mbụ, ntụgharị ya, ma ọ bụ ha abụọ.</p>
</section>
<section>
  <h1>Idebe ihe niile</h1>
  <p><b>Ọnụọgụgụ</b> na-egosi nkeji ị gụrụ, ebumnuche gị na ụbọchị ole ị gụrụ n’usoro. Otu nkeji ezuola ka a gụọ ụbọchị ahụ.</p>
  <p>Ebe ọ bụ na e nweghị akaụntụ, naanị ndabere ka ị ga-eji bufee ma ọ bụ nwetaghachi ọbá akwụkwọ gị. Mee otu na <b>Ntọala</b>, n’okpuru <b>Ndabere</b>.</p>
</section>
